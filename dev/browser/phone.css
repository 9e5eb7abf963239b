@font-face {
  font-family: PlusJakartaSans-Regular;
  src: url('/src/assets/fonts/PlusJakartaSans-Regular.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('/src/assets/fonts/PlusJakartaSans-Medium.ttf');
}
@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('/src/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('/src/assets/fonts/PlusJakartaSans-Bold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url('/src/assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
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
}
* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

/* On a phone a covered screen keeps its size. Collapsed, its list would mount every row at once. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
#root div[style*='display: none'] [style*='visibility: visible'] {
  visibility: hidden !important;
}

/* A phone shows focus with its caret and keyboard. */
input,
textarea {
  outline: none;
}
