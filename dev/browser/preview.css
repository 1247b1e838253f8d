@font-face {
  font-family: Poppins;
  font-weight: 400;
  src: url('../../src/assets/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins;
  font-weight: 500;
  src: url('../../src/assets/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: Poppins;
  font-weight: 700;
  src: url('../../src/assets/fonts/Poppins-Bold.ttf');
}

* {
  scrollbar-width: none;
}

#phone {
  position: relative;
  height: 100dvh;
  overflow: clip;
}

#app {
  display: flex;
  height: 100%;
}

/* In a desktop window, the preview sits at phone size. */
@media (min-width: 600px) {
  body {
    display: grid;
    place-items: center;
    height: 100dvh;
    background: #8a8c90;
  }

  #phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 32px;
    box-shadow: 0 24px 64px #0005;
  }
}

/* One at a time: the latest, then any that are still due. */
.system-banner:has(+ .system-banner) {
  opacity: 0;
}

.system-banner {
  position: absolute;
  inset: 8px 64px auto;
  z-index: 100;
  display: grid;
  padding: 10px 16px;
  border-radius: 20px;
  background: #2f3238;
  box-shadow: 0 8px 24px #0006;
  color: #fff;
  font-size: 12px;
  text-align: left;
  overflow-wrap: anywhere;
}
