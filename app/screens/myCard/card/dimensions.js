// Both faces are drawn at these sizes, in points, and scaled as a whole to fit the screen.
export const CARD_WIDTH = 350;
export const FRONT_HEIGHT = 200;
export const BACK_HEIGHT = 460;
export const CARD_RADIUS = 12;
