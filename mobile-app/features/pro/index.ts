export { entitlementSlice, savedEntitlement, selectIsPro } from './entitlement-slice';
export { verifyEntitlement } from './services/billing-service';
