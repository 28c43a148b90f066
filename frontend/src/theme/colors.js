/** Every colour of the app, as `[light, dark]`. Text pairs pass 4.5:1 and graphics 3:1. */
const COLOR_TOKENS = {
  background: ['#F3F3F6', '#0C1020'],
  surface: ['#FFFFFF', '#161B30'],
  surfaceVariant: ['#ECEEF3', '#222842'],
  text: ['#171C30', '#E8EBF5'],
  textSecondary: ['#555E74', '#AEB6CC'],
  textTertiary: ['#626B81', '#929BB8'],
  primary: ['#213EA7', '#9DB1FA'],
  onPrimary: ['#FFFFFF', '#0C1020'],
  primaryContainer: ['#EAEEFF', '#1F2A5C'],
  onPrimaryContainer: ['#213EA7', '#C9D3FF'],
  accent: ['#2F58EE', '#829BF5'],
  gradientStart: ['#213EA7', '#172D85'],
  gradientEnd: ['#2F58EE', '#2646BE'],
  gradientChip: ['#172D85', '#111F5C'],
  stoppedCardStart: ['#232841', '#232841'],
  stoppedCardEnd: ['#4B5268', '#3D4460'],
  onGradient: ['#FFFFFF', '#F8F8FB'],
  onGradientSecondary: ['#EAEEFF', '#C9D3FF'],
  success: ['#176040', '#6FD79B'],
  successContainer: ['#E7F4EA', '#12332A'],
  successDot: ['#218653', '#6FD79B'],
  warning: ['#725000', '#F6C36B'],
  warningContainer: ['#FDF3E0', '#382B12'],
  warningDot: ['#B47A00', '#F6C36B'],
  error: ['#A22532', '#FF8A94'],
  errorContainer: ['#FBE9EB', '#3D1A26'],
  errorDot: ['#C83240', '#FF8A94'],
  highlight: ['#F6C36B', '#F6C36B'],
  onHighlight: ['#171C30', '#171C30'],
  outline: ['#7C869E', '#6F799C'],
  divider: ['#E2E6EF', '#2A3350'],
  chartMuted: ['#6D8AF3', '#4469F0'],
  night: ['#0C1020', '#060812'],
  stage: ['#171C30', '#161B30'],
  stageControl: ['#2A3350', '#2A3350'],
  toast: ['#171C30', '#343E61'],
  successOnToast: ['#6FD79B', '#6FD79B'],
  errorOnToast: ['#FF8A94', '#FF8A94'],
  paper: ['#FFFFFF', '#E8EBF5'],
  paperLine: ['#C3CADB', '#A3ACC4'],
  focusRing: ['#2F58EE38', '#829BF547'],
  errorRing: ['#C8324033', '#FF8A9440'],
  pressed: ['#171C301F', '#E8EBF51F'],
  scrim: ['#0C102080', '#000000A6'],
  shadow: ['#171C3014', '#00000059'],
};

const selectColors = (index) =>
  Object.fromEntries(Object.entries(COLOR_TOKENS).map(([name, pair]) => [name, pair[index]]));

export const lightColors = selectColors(0);
export const darkColors = selectColors(1);

/** Maps each tone to the names of its colour tokens. */
export const TONES = {
  neutral: { text: 'textSecondary', container: 'surfaceVariant', dot: 'textTertiary' },
  info: { text: 'onPrimaryContainer', container: 'primaryContainer', dot: 'accent' },
  success: { text: 'success', container: 'successContainer', dot: 'successDot' },
  warning: { text: 'warning', container: 'warningContainer', dot: 'warningDot' },
  error: { text: 'error', container: 'errorContainer', dot: 'errorDot' },
  solid: { text: 'onPrimary', container: 'primary', dot: 'primary' },
  highlight: { text: 'onHighlight', container: 'highlight', dot: 'highlight' },
};
