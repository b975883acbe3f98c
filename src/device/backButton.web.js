/**
 * Makes the browser's Back act like Android's, through one spare history entry.
 * React Navigation's own linking would put screens' health data in the address.
 * Returns a way to stop.
 */
export const answerBackButton = navigation => {
  const isOnSpare = () => Boolean(window.history.state?.spare);
  const addSpare = () => {
    if (!isOnSpare()) {
      window.history.pushState({ spare: true }, '');
    }
  };
  const keepSpare = () => navigation.canGoBack() && addSpare();
  const goBack = () => {
    if (isOnSpare()) {
      return;
    }
    if (document.querySelector('[role="dialog"]')) {
      document.dispatchEvent(new KeyboardEvent('keyup', { key: 'Escape' }));
    } else if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      window.history.back();
    }
    keepSpare();
  };

  window.addEventListener('popstate', goBack);
  // A sheet opens with no change of navigation.
  window.addEventListener('click', addSpare, true);
  const stopListening = navigation.addListener('state', keepSpare);
  return () => {
    window.removeEventListener('popstate', goBack);
    window.removeEventListener('click', addSpare, true);
    stopListening();
  };
};
