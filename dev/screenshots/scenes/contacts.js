export const SCENES = [{ name: 'contacts-empty', run: (page, capture) => capture('list') }];
