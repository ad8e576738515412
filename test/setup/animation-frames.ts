// A Reanimated animation requests frames until it ends, also after its component has unmounted.
// Frames that ran after the last test would access the globals that Jest has deleted by then.
afterAll(async () => {
  globalThis.requestAnimationFrame = () => 0;
  await new Promise((resolve) => setTimeout(resolve));
});
