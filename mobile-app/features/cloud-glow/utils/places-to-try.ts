/** The backend's places must hold each of these. They suit the Swiss dump and the worldwide one. */
export const PLACES_TO_TRY = [
  { name: 'Rigi', description: 'The classic Swiss sunrise' },
  { name: 'Pilatus', description: 'Above Lucerne’s fog' },
  { name: 'Säntis', description: 'A view over six countries' },
  { name: 'Matterhorn', description: 'First light above Zermatt' },
];
