/** The search worked and found nothing, as opposed to having failed. */
export class NoPlaceFound extends Error {
  constructor(query: string) {
    super(query ? `No place matches "${query}".` : 'Type a place to search for.');
    this.name = 'NoPlaceFound';
  }
}
