import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { hideConfirmation } from '../components/toast';
import { answerBackButton } from '../device/backButton';
import { landingChanged, selectSession } from '../redux/slices/sessionSlice';
import { frontOnly } from './frontOnly';

const Stack = createStackNavigator();

/** A stack of `routes`, which goes wherever a change of session asks it to. */
export const Navigator = ({ routes }) => {
  const dispatch = useDispatch();
  const navigator = useNavigationContainerRef();
  const { landing } = useSelector(selectSession);
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready && landing) {
      dispatch(landingChanged(null));
      if (landing.screen) {
        navigator.navigate(landing.screen, landing.params);
      }
    }
  }, [ready, landing, navigator, dispatch]);

  useEffect(() => answerBackButton(navigator), [navigator]);

  // Going back keeps the toast, as that is how a form says that it saved.
  const depth = useRef(0);
  const onStateChange = ({ index }) => {
    if (index > depth.current) {
      hideConfirmation();
    }
    depth.current = index;
  };

  return (
    <NavigationContainer
      ref={navigator}
      initialState={landing?.navigationState}
      documentTitle={{ enabled: false }}
      onStateChange={onStateChange}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenLayout={frontOnly}
        screenOptions={{ headerShown: false, cardStyle: styles.card }}
      >
        {Object.entries(routes).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({ card: { flex: 1 } });
