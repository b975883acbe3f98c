@font-face {
  font-family: Lato-Regular;
  src: url('../assets/fonts/Lato-Regular.ttf');
}

@font-face {
  font-family: Lato-Bold;
  font-weight: bold;
  src: url('../assets/fonts/Lato-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  font-display: block;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  background: #e2e2e2;
  overflow: hidden;
}

/* One column, as wide as the theme's COLUMN_WIDTH. */
#app {
  display: flex;
  height: 100dvh;
  max-width: 560px;
  margin: auto;
}
