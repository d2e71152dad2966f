import { type Place, PLACES } from './places';

/** One short look at the app. */
export interface Glance {
  /** Counted from 1. */
  day: number;
  /** On the phone's clock, as "18:30". */
  time: string;
  place: Place;
}

export interface Story {
  title: string;
  /** The telling glance, at which the simulator stops. */
  stop: { day: number; time: string; caption: string };
  /** The whole trip, in order. */
  glances: Glance[];
}

/** Everest Base Camp in 12 days, with rest days at Namche and Dingboche. */
const everest: Story = {
  title: 'A careful trek',
  stop: { day: 7, time: '07:00', caption: 'Day 7 of the walk to Everest Base Camp' },
  glances: [
    { day: 1, time: '06:00', place: PLACES.kathmandu },
    { day: 1, time: '08:30', place: PLACES.lukla },
    { day: 1, time: '19:00', place: PLACES.monjo },
    { day: 2, time: '07:00', place: PLACES.monjo },
    { day: 2, time: '19:00', place: PLACES.namche },
    { day: 3, time: '11:00', place: PLACES.everestView },
    { day: 3, time: '19:30', place: PLACES.namche },
    { day: 4, time: '07:00', place: PLACES.namche },
    { day: 4, time: '18:30', place: PLACES.tengboche },
    { day: 5, time: '07:00', place: PLACES.tengboche },
    { day: 5, time: '19:00', place: PLACES.dingboche },
    { day: 6, time: '11:30', place: PLACES.nangkartshang },
    { day: 6, time: '19:00', place: PLACES.dingboche },
    { day: 7, time: '07:00', place: PLACES.dingboche },
    { day: 7, time: '18:30', place: PLACES.lobuche },
    { day: 8, time: '06:30', place: PLACES.lobuche },
    { day: 8, time: '13:30', place: PLACES.baseCamp },
    { day: 8, time: '19:00', place: PLACES.gorakShep },
    { day: 9, time: '06:30', place: PLACES.kalaPatthar },
    { day: 9, time: '18:30', place: PLACES.pheriche },
    { day: 10, time: '07:00', place: PLACES.pheriche },
    { day: 10, time: '19:00', place: PLACES.namche },
    { day: 11, time: '18:30', place: PLACES.lukla },
    { day: 12, time: '06:30', place: PLACES.lukla },
    { day: 12, time: '12:00', place: PLACES.kathmandu },
  ],
};

/** Kilimanjaro in 5 days by the Marangu route, which sleeps 1,000 m higher each night. */
const kilimanjaro: Story = {
  title: 'A rushed climb',
  stop: { day: 3, time: '18:30', caption: 'Evening at Kibo Hut, three days up Kilimanjaro' },
  glances: [
    { day: 1, time: '07:00', place: PLACES.moshi },
    { day: 1, time: '10:30', place: PLACES.maranguGate },
    { day: 1, time: '18:30', place: PLACES.mandaraHut },
    { day: 2, time: '07:00', place: PLACES.mandaraHut },
    { day: 2, time: '18:30', place: PLACES.horomboHut },
    { day: 3, time: '07:00', place: PLACES.horomboHut },
    { day: 3, time: '12:30', place: PLACES.saddle },
    { day: 3, time: '18:30', place: PLACES.kiboHut },
    { day: 4, time: '00:15', place: PLACES.kiboHut },
    { day: 4, time: '07:00', place: PLACES.uhuruPeak },
    { day: 4, time: '18:30', place: PLACES.horomboHut },
    { day: 5, time: '07:00', place: PLACES.horomboHut },
    { day: 5, time: '13:30', place: PLACES.maranguGate },
    { day: 5, time: '19:00', place: PLACES.moshi },
  ],
};

/** From the coast to 3,400 m in a morning, then down the valley to Machu Picchu. */
const cusco: Story = {
  title: 'A flight to Cusco',
  stop: { day: 2, time: '19:00', caption: 'The first evening, after a night in Lima' },
  glances: [
    { day: 1, time: '20:00', place: PLACES.lima },
    { day: 2, time: '07:00', place: PLACES.lima },
    { day: 2, time: '11:00', place: PLACES.cuscoAirport },
    { day: 2, time: '19:00', place: PLACES.cusco },
    { day: 3, time: '07:30', place: PLACES.cusco },
    { day: 3, time: '19:00', place: PLACES.ollantaytambo },
    { day: 4, time: '11:00', place: PLACES.machuPicchu },
    { day: 4, time: '20:00', place: PLACES.aguasCalientes },
    { day: 5, time: '07:30', place: PLACES.aguasCalientes },
    { day: 5, time: '19:00', place: PLACES.cusco },
    { day: 6, time: '07:00', place: PLACES.cusco },
    { day: 6, time: '13:00', place: PLACES.lima },
  ],
};

/** Days above 3,000 m, and every night low in Zermatt. */
const skiWeek: Story = {
  title: 'A ski week',
  stop: { day: 5, time: '11:30', caption: 'Up at 3,883 m again, after nights in Zermatt' },
  glances: [
    { day: 1, time: '09:00', place: PLACES.zurich },
    { day: 1, time: '19:00', place: PLACES.zermatt },
    { day: 2, time: '07:45', place: PLACES.zermatt },
    { day: 2, time: '11:00', place: PLACES.gornergrat },
    { day: 2, time: '20:00', place: PLACES.zermatt },
    { day: 3, time: '11:00', place: PLACES.kleinMatterhorn },
    { day: 3, time: '19:00', place: PLACES.zermatt },
    { day: 4, time: '12:30', place: PLACES.rothorn },
    { day: 4, time: '21:00', place: PLACES.zermatt },
    { day: 5, time: '07:45', place: PLACES.zermatt },
    { day: 5, time: '11:30', place: PLACES.kleinMatterhorn },
    { day: 5, time: '19:00', place: PLACES.zermatt },
    { day: 6, time: '13:00', place: PLACES.gornergrat },
    { day: 7, time: '10:30', place: PLACES.kleinMatterhorn },
    { day: 7, time: '20:00', place: PLACES.zurich },
  ],
};

/** A resident at 3,640 m, with errands up and down the city and a weekend in the lowlands. */
const laPaz: Story = {
  title: 'Life in La Paz',
  stop: { day: 9, time: '19:30', caption: 'An evening at home, after a week at 3,640 m' },
  glances: [
    { day: 1, time: '19:00', place: PLACES.laPaz },
    { day: 2, time: '07:30', place: PLACES.laPaz },
    { day: 2, time: '12:30', place: PLACES.elAlto },
    { day: 2, time: '20:00', place: PLACES.laPaz },
    { day: 3, time: '13:00', place: PLACES.calacoto },
    { day: 3, time: '21:00', place: PLACES.laPaz },
    { day: 4, time: '12:00', place: PLACES.laPaz },
    { day: 5, time: '07:30', place: PLACES.laPaz },
    { day: 5, time: '19:00', place: PLACES.laPaz },
    { day: 6, time: '11:00', place: PLACES.elAlto },
    { day: 6, time: '20:30', place: PLACES.laPaz },
    { day: 7, time: '10:00', place: PLACES.laPaz },
    { day: 8, time: '07:30', place: PLACES.laPaz },
    { day: 8, time: '13:00', place: PLACES.calacoto },
    { day: 8, time: '21:00', place: PLACES.laPaz },
    { day: 9, time: '07:30', place: PLACES.laPaz },
    { day: 9, time: '19:30', place: PLACES.laPaz },
    { day: 10, time: '07:30', place: PLACES.laPaz },
    { day: 10, time: '19:00', place: PLACES.coroico },
    { day: 11, time: '07:45', place: PLACES.coroico },
    { day: 11, time: '20:00', place: PLACES.laPaz },
  ],
};

export const STORIES = { everest, kilimanjaro, cusco, skiWeek, laPaz };
