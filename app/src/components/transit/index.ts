export { BadgeLegend } from './BadgeLegend';
export { BadgeRow, LineBadge } from './LineBadge';
