/** The screens that the app is tried on: the smallest phone, a usual one and a laptop. */
export const SIZES = {
  320: { viewport: { width: 320, height: 568 } },
  390: { viewport: { width: 390, height: 844 } },
  wide: { viewport: { width: 1280, height: 800 } },
};
