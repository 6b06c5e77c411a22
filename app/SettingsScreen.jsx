import { Platform, View } from 'react-native';
import { AlertsCard } from '../components/barometer/AlertsCard.jsx';
import { Card, Page, Segmented, SettingSwitch, Typography } from '../components/index.js';
import { changeSettings } from '../commands/index.js';
import { version } from '../device/appConfig.js';
import { useIsMissing, useSettings } from '../hooks/index.js';
import { titleOf } from '../utils/format.js';
import { MEASURES } from '../utils/units.js';

const SWITCHABLE = ['altitude', 'speed', 'pressure', 'temperature', 'light'];

function UnitRow({ measure }) {
  const { setting, units } = MEASURES[measure];
  const symbols = Object.entries(units).map(([name, { symbol }]) => [name, symbol]);
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      <Typography className="grow">{titleOf(measure)}</Typography>
      <Segmented
        className="min-w-36"
        label={`${titleOf(measure)} unit`}
        options={Object.fromEntries(symbols)}
        value={useSettings()[setting]}
        onChange={(unit) => changeSettings({ [setting]: unit })}
      />
    </View>
  );
}

export function SettingsScreen() {
  const hasBarometer = !useIsMissing('pressure');
  return (
    <Page>
      <Card title="Units">
        {SWITCHABLE.map((measure) => (
          <UnitRow key={measure} measure={measure} />
        ))}
      </Card>
      <Card title="Recording">
        <SettingSwitch
          name="backgroundTracking"
          label="Background recording"
          hint="Carries on with the screen locked or another app open."
        />
        <SettingSwitch
          name="keepAwake"
          label="Keep screen on"
          hint="While recording. Uses more battery."
        />
      </Card>
      {hasBarometer && <AlertsCard />}
      <Card title="Privacy">
        <Typography>
          The app has no account, and sends nothing but map tile requests and what you share. Your
          tracks stay on this phone{Platform.OS === 'ios' && ', and in your own backup of it'}.
        </Typography>
        <Typography>
          Location gives your altitude, speed and tracks. Weather watch uses it to follow your
          height, so that hills are not taken for weather. The barometer keeps your last position,
          and where each look was for as long as its 7 days of history. Those places stay on this
          phone too, and are in no export.
        </Typography>
      </Card>
      <Card title="About">
        <Typography>Version {version}</Typography>
        <Typography variant="note">
          Place names: GeoNames (geonames.org), CC BY 4.0. Sea-level heights: the EGM96 geoid, by
          NGA and NASA. Typeface: Jost. Icons: Feather.
        </Typography>
      </Card>
    </Page>
  );
}
