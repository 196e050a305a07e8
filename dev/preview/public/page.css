html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow: hidden;
}
input,
textarea {
  outline: none;
}
@font-face {
  font-family: Inter-Regular;
  src: url(/fonts/Inter-Regular.ttf);
}
@font-face {
  font-family: Inter-Medium;
  src: url(/fonts/Inter-Medium.ttf);
}
@font-face {
  font-family: Inter-SemiBold;
  src: url(/fonts/Inter-SemiBold.ttf);
}
@font-face {
  font-family: Inter-Bold;
  src: url(/fonts/Inter-Bold.ttf);
}
@font-face {
  font-family: JetBrainsMono-Medium;
  src: url(/fonts/JetBrainsMono-Medium.ttf);
}

/*
 * On a device, a covered screen keeps its layout. The web navigators collapse it instead, and its lists
 * then measure rows of height 0 and render them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
