import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Removes what the libraries declare on iOS and the app never uses. */
const withoutUnusedCapabilities: ConfigPlugin = (config) => {
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    const info = mod.modResults;
    delete info.NSSupportsLiveActivities;
    delete info.NSSupportsLiveActivitiesFrequentUpdates;
    // expo-task-manager adds "fetch". The background task runs under "processing".
    info.UIBackgroundModes = info.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return mod;
  });
};

export default withoutUnusedCapabilities;
