import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { RootNavigator } from './src/navigation/RootNavigator';
import { prepareStore } from './src/redux/launch';
import { palette } from './src/styles/theme';

export const App = () => {
  const [{ store, launch }] = useState(prepareStore);
  useEffect(() => launch(), [launch]);

  return (
    <Provider store={store}>
      <GestureHandlerRootView style={styles.app}>
        <SafeAreaProvider>
          <StatusBar barStyle="dark-content" />
          <RootNavigator />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
};

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: palette.ground },
});
