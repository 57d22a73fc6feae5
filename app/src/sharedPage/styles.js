import { colors } from '../constants/colors';
import { radius, shadows, sizes, spacing } from '../constants/layout';
import { mapColors, mapSizes, STALE_OPACITY } from '../constants/map';

const css = String.raw;
const { boxShadow } = shadows.lg;

/** The page's style sheet, from the app's own tokens. */
export const styles = (fontUrl) => css`
  @font-face {
    font-family: Jakarta;
    font-weight: 200 800;
    font-display: swap;
    src: url(${fontUrl});
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    overflow: hidden;
    background: ${mapColors.ground};
    color: ${colors.text};
    font:
      500 1rem/1.4 system-ui,
      sans-serif;
    word-spacing: 0.05rem;
    text-rendering: geometricPrecision;
    overflow-wrap: anywhere;
  }
  /* Asked for only once there is news to read, so that the typeface does not hold that up. */
  .news {
    font-family: Jakarta, system-ui, sans-serif;
  }
  h1 {
    font-size: 1.5rem;
    line-height: 1.3;
    letter-spacing: -0.4px;
  }
  p {
    color: ${colors.textMuted};
    font-size: 0.875rem;
  }
  h2,
  .label {
    font-size: 0.6875rem;
    font-weight: 600;
    letter-spacing: 0.8px;
    text-transform: uppercase;
  }
  strong {
    font-weight: 600;
  }
  button {
    display: grid;
    place-items: center;
    width: ${sizes.touch}px;
    height: ${sizes.touch}px;
    padding: 0;
    border: 0;
    border-radius: 50%;
    background: ${colors.ground};
    box-shadow: ${boxShadow};
    color: inherit;
    font: inherit;
    font-size: 0.8125rem;
    font-weight: 700;
    text-transform: uppercase;
    cursor: pointer;
    pointer-events: auto;
  }
  button:active {
    background: ${colors.fill};
  }
  button svg {
    width: ${sizes.icon}px;
    fill: none;
    stroke: currentColor;
    stroke-width: 2;
    stroke-linecap: round;
  }
  .language {
    position: fixed;
    top: ${spacing.md}px;
    right: ${spacing.lg}px;
  }
  .message {
    position: fixed;
    inset: 0;
    display: grid;
    place-content: center;
    justify-items: center;
    gap: ${spacing.md}px;
    padding: ${spacing.xxl}px;
    text-align: center;
    accent-color: ${colors.brand};
  }
  .message p {
    max-width: 22rem;
  }
  header {
    position: fixed;
    inset: ${spacing.md}px ${sizes.touch + spacing.xxl}px auto ${spacing.lg}px;
    display: flex;
    align-items: center;
    gap: ${spacing.sm}px;
    pointer-events: none;
  }
  .pill {
    padding: ${spacing.md}px ${spacing.lg}px;
    border-radius: ${radius.xl}px;
    background: ${colors.ink};
    color: ${colors.onBrand};
    font-size: 0.875rem;
    font-weight: 600;
  }
  .map,
  .drawing {
    position: fixed;
    inset: 0;
    width: 100%;
    height: 100%;
  }
  .drawing {
    fill: none;
    stroke-linecap: round;
    stroke-linejoin: round;
    pointer-events: none;
  }
  .casing {
    stroke: ${mapColors.routeCasing};
    stroke-width: ${mapSizes.routeCasing};
  }
  .route {
    stroke: ${mapColors.route};
    stroke-width: ${mapSizes.route};
  }
  .pin {
    fill: ${colors.brand};
    stroke: ${colors.ground};
    stroke-width: 2.5;
  }
  .pin path {
    stroke: ${colors.ink};
    stroke-width: 3;
  }
  .pin :last-child {
    fill: ${colors.ground};
  }
  .pin.stop {
    fill: ${colors.ink};
  }
  .pin.drop {
    fill: ${colors.danger};
  }
  .stale .car,
  .stale progress {
    opacity: ${STALE_OPACITY};
  }
  .sheet,
  .on-sheet {
    position: fixed;
    inset: auto 0 0;
    max-width: ${sizes.column}px;
    margin: auto;
  }
  .on-sheet {
    display: flex;
    align-items: end;
    justify-content: space-between;
    padding: ${spacing.sm}px ${spacing.lg}px;
    pointer-events: none;
  }
  .on-sheet small {
    padding: 0 ${spacing.xs}px;
    border-radius: ${radius.sm}px;
    background: ${mapColors.credit};
    color: ${colors.textMuted};
    font-size: 10px;
  }
  .sheet {
    display: grid;
    gap: ${spacing.md}px;
    max-height: 66%;
    overflow-y: auto;
    padding: ${spacing.xxl}px ${spacing.xl}px;
    border-radius: ${radius.sheet}px ${radius.sheet}px 0 0;
    background: ${colors.ground};
    box-shadow: ${boxShadow};
  }
  .sheet progress {
    display: block;
    width: 100%;
    height: 6px;
    margin: ${spacing.md}px 0 ${spacing.xs}px;
    overflow: hidden;
    appearance: none;
    border: 0;
    border-radius: 3px;
    background: ${colors.hairline};
  }
  .sheet ::-webkit-progress-bar {
    background: none;
  }
  .sheet ::-webkit-progress-value {
    min-width: 6px;
    border-radius: 3px;
    background: ${colors.brand};
  }
  .sheet ::-moz-progress-bar {
    background: ${colors.brand};
  }
  .driver,
  .notice {
    padding: ${spacing.md}px ${spacing.lg}px;
    border-radius: ${radius.lg}px;
  }
  .driver {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: ${spacing.sm}px;
    border: 1px solid ${colors.hairline};
    background: ${colors.groundQuiet};
  }
  .rating {
    margin-left: ${spacing.sm}px;
    font-size: 0.8125rem;
    font-weight: 600;
    white-space: nowrap;
  }
  .rating::before {
    content: '★ ';
    color: ${colors.warning};
  }
  .plate {
    padding: ${spacing.xs}px ${spacing.lg}px;
    border: ${sizes.outline}px solid;
    border-radius: 6px;
    background: linear-gradient(
      90deg,
      ${colors.brand} 7px,
      ${colors.ground} 0 calc(100% - 7px),
      ${colors.brand} 0
    );
    font-weight: 700;
    letter-spacing: 0.6px;
  }
  .notice {
    display: grid;
    gap: 2px;
    background: ${colors.brandSoft};
  }
  .notice,
  .notice p {
    color: ${colors.brandDark};
  }
  .warning {
    background: ${colors.warningTint};
    color: ${colors.warningText};
  }
`;
