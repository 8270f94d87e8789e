export const SAMPLE_CITY_ID = 'sample';

export const SAMPLE_PROFILE = {
  name: { bg: 'Примерен град', en: 'Sample Town' },
  country: 'BG',
  declination: 6,
  credits: [],
};
