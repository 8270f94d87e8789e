export { BadgeLegend } from './BadgeLegend';
export { BesideBadge } from './BesideBadge';
export { BadgeRow, LineBadge } from './LineBadge';
