@font-face {
  font-family: BeVietnamPro-Regular;
  src: url('../src/assets/fonts/BeVietnamPro-Regular.ttf');
}

@font-face {
  font-family: BeVietnamPro-SemiBold;
  src: url('../src/assets/fonts/BeVietnamPro-SemiBold.ttf');
}

@font-face {
  font-family: BeVietnamPro-Bold;
  src: url('../src/assets/fonts/BeVietnamPro-Bold.ttf');
}

@font-face {
  font-family: BeVietnamPro-ExtraBold;
  src: url('../src/assets/fonts/BeVietnamPro-ExtraBold.ttf');
}

@font-face {
  font-family: BeVietnamPro-Black;
  src: url('../src/assets/fonts/BeVietnamPro-Black.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Hinted glyphs close up the spaces between small capitals. */
body,
button,
input,
textarea {
  text-rendering: geometricPrecision;
}

input {
  text-overflow: ellipsis;
}
