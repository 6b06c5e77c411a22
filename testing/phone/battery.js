const BatteryState = { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3, NOT_CHARGING: 4 };

/** expo-battery, polled. The level is a 32-bit float, or −1 when unknown. */
export function createBattery() {
  const battery = {
    level: 0.8,
    state: 'UNPLUGGED',
    lastReadMs: -Infinity,
    modules: () => ({
      'expo-battery': {
        BatteryState,
        isAvailableAsync: async () => true,
        getBatteryStateAsync: async () => BatteryState[battery.state],
        async getBatteryLevelAsync() {
          battery.lastReadMs = Date.now();
          return Math.fround(battery.level);
        },
      },
    }),
  };
  return battery;
}
