export { restoreComfortLog } from './services/comfort-service';
export { refreshWeatherIfDue, refreshWeatherIfNeeded } from './services/weather-service';
export { savedWeather, weatherSlice } from './weather-slice';
export { selectFeelsLikeTile, selectUvTile } from './weather-texts';
export * from './alert-rules';
