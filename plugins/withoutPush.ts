import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Reminders are local, but expo-notifications and expo-widgets both add the push entitlement. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutPush;
