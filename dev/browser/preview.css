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

/* Unlike a phone, a browser scrolls hidden overflow to reach a field, which lifts a sheet. */
#app [style*='overflow: hidden']:has([role='dialog']) {
  overflow: clip !important;
}

#app {
  display: flex;
  height: 100%;
}

/* In a desktop window, the preview sits at phone size. */
@media (min-width: 600px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 80px;
    height: 100dvh;
    background: radial-gradient(at 0 0, #d2d2f4, #e4e4e8 55%, #eaf4cf);
  }

  #phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 32px;
    box-shadow: 0 24px 64px #0004;
  }
}

#guide {
  width: 320px;
  color: #16181b;
  font:
    500 14px/22px Poppins,
    sans-serif;
}

#guide:empty {
  display: none;
}

@media (max-width: 860px) {
  #guide {
    display: none;
  }
}

#guide h2 {
  font-size: 32px;
  font-weight: 700;
  line-height: 56px;
}

#guide :is(p, dt) {
  color: #55575c;
}

#guide dl {
  margin: 20px 0;
  padding: 4px 20px 16px;
  border-radius: 24px;
  background: #fff;
}

#guide dt {
  margin-top: 12px;
  font-size: 12px;
}

#guide dd {
  user-select: all;
}

#guide a {
  margin-right: 24px;
  color: #51661a;
  font-weight: 600;
  text-decoration: underline;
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
