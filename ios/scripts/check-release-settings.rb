# Xcode build phase. It uses react-native-config's own reader, so the settings
# that are checked are the ones built into the app.
require_relative '../../node_modules/react-native-config/ios/ReactNativeConfig/ReadDotEnv.rb'

exit if ENV.fetch('CONFIGURATION').include?('Debug')

root = File.expand_path('../..', __dir__)
settings, = read_dot_env(root)
$stdout.flush
exec(ENV.fetch('NODE_BINARY'), File.join(root, 'scripts/check-release-settings.js'),
     settings.fetch('SERVER_URL', '').chomp, *settings.keys)
