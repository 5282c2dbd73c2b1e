@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-Medium';
  src: url('../../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'SourceSerif4-Semibold';
  src: url('../../assets/fonts/SourceSerif4-Semibold.ttf');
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

/* A phone draws neither permanent scrollbars nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}

input:not([type='radio']),
textarea {
  outline: none;
}

.desktop,
.share-dialog {
  color: #1d1c2b;
  font:
    14px/1.45 'Inter-Regular',
    sans-serif;
}

.desktop {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: #e9e6df;
}

.desktop iframe {
  width: 390px;
  height: min(844px, 100% - 32px);
  border: 0;
  border-radius: 20px;
  box-shadow: 0 8px 40px #1d1c2b40;
}

.desktop aside {
  width: 240px;
  max-height: 100%;
  overflow-y: auto;
}

.desktop h1 {
  margin: 0;
  font:
    22px 'SourceSerif4-Semibold',
    serif;
}

.desktop fieldset {
  margin: 16px 0;
  padding: 0;
  border: 0;
}

.desktop legend {
  padding: 0 0 4px;
  font-family: 'Inter-SemiBold', sans-serif;
}

.desktop label {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 2px 0;
}

.desktop input {
  margin: 0;
  accent-color: #2f2b6b;
}

.desktop button,
.share-dialog button {
  width: 100%;
  margin-bottom: 8px;
  padding: 8px;
  font: inherit;
}

.share-dialog {
  width: 280px;
  border: 0;
  border-radius: 16px;
  overflow-wrap: anywhere;
}

.share-dialog::backdrop {
  background: #1d1c2b99;
}

.share-dialog img {
  width: 100%;
}

.share-dialog pre {
  max-height: 240px;
  overflow: auto;
}
