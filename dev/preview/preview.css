@font-face {
  font-family: 'Inter-Bold';
  src: url('../../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'Inter-BoldItalic';
  src: url('../../assets/fonts/Inter-BoldItalic.ttf');
}

@font-face {
  font-family: 'Inter-ExtraBold';
  src: url('../../assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
  font-family: 'Inter-Italic';
  src: url('../../assets/fonts/Inter-Italic.ttf');
}

@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'JetBrainsMono-Regular';
  src: url('../../assets/fonts/JetBrainsMono-Regular.ttf');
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

/* Phones draw scroll indicators over the content, and only while it scrolls. */
* {
  scrollbar-width: none;
}

/* A multiline input grows with its text on phones. */
textarea {
  field-sizing: content;
}
