import { View } from 'react-native';
import { Page } from './Page.jsx';

/** A green page. Its cards lie on a lighter green, which ends in a wide curve above the `footer`. */
export function ArcPage({ footer, children }) {
  return (
    <View className="flex-1 bg-backdrop">
      <Page>
        <View className="gap-3 pb-9">
          <View className="absolute bottom-0 h-[3000px] w-[1000px] self-center rounded-b-[500px] bg-arc" />
          {children}
        </View>
        {footer}
      </Page>
    </View>
  );
}
