/** The privacy facts, the data credits and the version. */
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '../components/common/AppText';
import { ListRow } from '../components/common/ListRow';
import { RowsSection } from '../components/common/RowsSection';
import { Screen } from '../components/common/Screen';
import { APP_NAME, APP_VERSION } from '../config';
import { colors, surfaces } from '../theme';
import type { ScreenProps } from '../types/navigation';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  return (
    <Screen title="Privacy and data credits" onBack={() => navigation.goBack()}>
      <ScrollView tabIndex={0} contentContainerStyle={surfaces.page}>
        <RowsSection title="Privacy">
          <ListRow
            icon="account-off-outline"
            title="No account, ads or tracking"
            detail="Favorites, notes and saved searches are kept only on this phone."
          />
          <ListRow
            icon="crosshairs-gps"
            title="Your location isn't kept"
            detail="Your position is rounded to about a city block. It, or the place you type, goes to our server only to run a search."
          />
          <ListRow
            icon="message-text-outline"
            title="Feedback is anonymous"
            detail="We keep its category, message and place, and when it arrived."
          />
          <ListRow
            icon="web"
            title="Maps and web pages"
            detail="Mapbox and the sites you open see your network address and what you ask them to show."
          />
        </RowsSection>
        <RowsSection title="Data credits">
          <ListRow
            icon="pine-tree"
            title="Places"
            detail="National Park Service, Recreation.gov, USGS Protected Areas Database, and state and local park agencies. Check with the park before you go."
          />
          <ListRow
            icon="city-variant-outline"
            title="Towns and ZIP codes"
            detail="GeoNames, under CC BY 4.0, and the zipcodes project."
          />
          <ListRow
            icon="map-outline"
            title="Maps"
            detail="© Mapbox, © OpenStreetMap contributors."
          />
          <ListRow
            icon="format-font"
            title="Type and icons"
            detail="National Park and Public Sans, under the Open Font License. Material Design Icons by Pictogrammers."
          />
        </RowsSection>
        <AppText
          variant="small"
          color={colors.softInk}
        >{`${APP_NAME} ${APP_VERSION}. Not affiliated with any government agency.`}</AppText>
      </ScrollView>
    </Screen>
  );
}
