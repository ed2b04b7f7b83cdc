export class UnreadableImageError extends Error {
  constructor(options) {
    super('This file isn’t a photo that Deckle can read.', options);
    this.name = 'UnreadableImageError';
  }
}
