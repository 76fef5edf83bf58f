export const BP_POSITION_NAMES = {
  OG: 'Opening Government',
  OO: 'Opening Opposition',
  CG: 'Closing Government',
  CO: 'Closing Opposition',
};

export const BP_POSITIONS = Object.keys(BP_POSITION_NAMES);
