/** Positions and heights are approximate, and no guide for a real trip. */
export interface Place {
  name: string;
  altitudeM: number;
  lat: number;
  lon: number;
}

export const PLACES = {
  // Nepal
  kathmandu: { name: 'Kathmandu', altitudeM: 1400, lat: 27.7172, lon: 85.324 },
  lukla: { name: 'Lukla', altitudeM: 2860, lat: 27.6881, lon: 86.7314 },
  monjo: { name: 'Monjo', altitudeM: 2835, lat: 27.7708, lon: 86.7236 },
  namche: { name: 'Namche Bazaar', altitudeM: 3440, lat: 27.8047, lon: 86.7104 },
  everestView: { name: 'Everest View Hotel', altitudeM: 3880, lat: 27.8164, lon: 86.7233 },
  tengboche: { name: 'Tengboche', altitudeM: 3860, lat: 27.8361, lon: 86.7644 },
  dingboche: { name: 'Dingboche', altitudeM: 4410, lat: 27.8923, lon: 86.8314 },
  nangkartshang: { name: 'Nangkartshang', altitudeM: 5080, lat: 27.9086, lon: 86.8364 },
  lobuche: { name: 'Lobuche', altitudeM: 4940, lat: 27.9483, lon: 86.8103 },
  gorakShep: { name: 'Gorak Shep', altitudeM: 5164, lat: 27.9808, lon: 86.8286 },
  baseCamp: { name: 'Everest Base Camp', altitudeM: 5364, lat: 28.0026, lon: 86.8528 },
  kalaPatthar: { name: 'Kala Patthar', altitudeM: 5644, lat: 27.9958, lon: 86.8284 },
  pheriche: { name: 'Pheriche', altitudeM: 4270, lat: 27.8947, lon: 86.8192 },

  // Tanzania
  moshi: { name: 'Moshi', altitudeM: 890, lat: -3.3349, lon: 37.3404 },
  maranguGate: { name: 'Marangu Gate', altitudeM: 1870, lat: -3.2419, lon: 37.5175 },
  mandaraHut: { name: 'Mandara Hut', altitudeM: 2720, lat: -3.1806, lon: 37.5139 },
  horomboHut: { name: 'Horombo Hut', altitudeM: 3720, lat: -3.1389, lon: 37.4389 },
  saddle: { name: 'The Saddle', altitudeM: 4400, lat: -3.0944, lon: 37.4117 },
  kiboHut: { name: 'Kibo Hut', altitudeM: 4703, lat: -3.0817, lon: 37.3892 },
  uhuruPeak: { name: 'Uhuru Peak', altitudeM: 5895, lat: -3.0764, lon: 37.354 },

  // Peru
  lima: { name: 'Lima', altitudeM: 150, lat: -12.0464, lon: -77.0428 },
  cuscoAirport: { name: 'Cusco airport', altitudeM: 3310, lat: -13.5357, lon: -71.9388 },
  cusco: { name: 'Cusco', altitudeM: 3400, lat: -13.5167, lon: -71.9788 },
  ollantaytambo: { name: 'Ollantaytambo', altitudeM: 2790, lat: -13.2583, lon: -72.2633 },
  machuPicchu: { name: 'Machu Picchu', altitudeM: 2430, lat: -13.1631, lon: -72.545 },
  aguasCalientes: { name: 'Aguas Calientes', altitudeM: 2040, lat: -13.1547, lon: -72.5254 },

  // Switzerland
  zurich: { name: 'Zürich', altitudeM: 408, lat: 47.3769, lon: 8.5417 },
  zermatt: { name: 'Zermatt', altitudeM: 1608, lat: 46.0207, lon: 7.7491 },
  gornergrat: { name: 'Gornergrat', altitudeM: 3089, lat: 45.9836, lon: 7.7825 },
  rothorn: { name: 'Rothorn', altitudeM: 3103, lat: 46.0214, lon: 7.7975 },
  kleinMatterhorn: { name: 'Klein Matterhorn', altitudeM: 3883, lat: 45.9385, lon: 7.73 },

  // Bolivia
  laPaz: { name: 'La Paz', altitudeM: 3640, lat: -16.4957, lon: -68.1336 },
  elAlto: { name: 'El Alto', altitudeM: 4090, lat: -16.5047, lon: -68.1633 },
  calacoto: { name: 'Calacoto', altitudeM: 3280, lat: -16.5411, lon: -68.0847 },
  coroico: { name: 'Coroico', altitudeM: 1750, lat: -16.1889, lon: -67.7275 },
} satisfies Record<string, Place>;
