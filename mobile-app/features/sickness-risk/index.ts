export { riskSlice, savedRisk, selectAssessment } from './risk-slice';
export { selectAscentTile } from './risk-texts';
export * from './services/risk-service';
export * from './alert-rule';
