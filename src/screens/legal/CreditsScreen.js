import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Deferred } from '../../components/Deferred';
import { Icon } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Photo } from '../../components/Photo';
import { Screen } from '../../components/screen/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { RADIUS } from '../../constants/theme';
import { PHOTOS } from '../../curriculum/outline';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { LICENSE_LINKS, MIT_LICENSE_TEXT, OTHER_CREDITS } from './licenses';

function describePhotoLicense({ author, license, licenseScope, copyrightHolder, sourcePackage }) {
  if (licenseScope === 'image') return `${author}, ${license}`;
  const packageText = `From ${sourcePackage}, © ${copyrightHolder}, under that package's ${license} license`;
  return author ? `${author}. ${packageText}` : packageText;
}

export function CreditsScreen() {
  const openUrl = useOpenUrl();
  return (
    <Screen title="Credits">
      <SectionHeader title="Photographs" detail="Resized and cropped" />
      <ListCard>
        {PHOTOS.map((photo) => (
          <ListRow
            key={photo.id}
            leading={<Photo photoId={photo.id} style={styles.thumbnail} />}
            title={photo.description}
            subtitle={describePhotoLicense(photo)}
          />
        ))}
      </ListCard>
      <Deferred>
        <SectionHeader title="Fonts, icons and map" />
        <ListCard>
          {OTHER_CREDITS.map((credit) => (
            <ListRow key={credit.title} {...credit} />
          ))}
        </ListCard>
        <SectionHeader title="Licenses" />
        <ListCard>
          {LICENSE_LINKS.map(({ title, url }) => (
            <ListRow
              key={url}
              role="link"
              title={title}
              subtitle={url}
              trailing={<Icon name="open-outline" color="accent" />}
              onPress={() => openUrl(url)}
            />
          ))}
        </ListCard>
        <Card>
          <AppText variant="bodyStrong" role="heading">
            MIT License
          </AppText>
          <AppText variant="caption" color="textMuted">
            {MIT_LICENSE_TEXT}
          </AppText>
        </Card>
      </Deferred>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: RADIUS.inner },
});
