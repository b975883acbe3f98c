// Gradle and Xcode run this before a release build, with what
// react-native-config read from .env: the server address, then every name.
const [serverUrl = '', ...names] = process.argv.slice(2);

const refuse = reason => {
  // Xcode lists a line as a build error when it starts this way.
  console.error(`error: ${reason}`);
  process.exitCode = 1;
};

if (!/^https:\/\/[^\s/]\S*$/i.test(serverUrl) || !URL.canParse(serverUrl)) {
  const found = serverUrl ? `"${serverUrl}"` : 'not set';
  refuse(
    `A release build needs an https:// address as SERVER_URL in .env. It is ${found}.`,
  );
}

const others = names.filter(name => name !== 'SERVER_URL');
if (others.length > 0) {
  refuse(
    `Remove ${others.join(', ')} from .env. Anyone who has the app can read all that this file holds.`,
  );
}
