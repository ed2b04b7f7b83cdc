/** The plates behind a logo that has too little contrast, in every theme. */
export const LOGO_PLATE_COLORS = ['#FFFFFF', '#111827'];
