/** The four sections whose rows open web pages. Only an https address makes a link. */
import type { Place } from '@nearlands/contract';
import type { ReactElement } from 'react';
import { useDestinations } from '../../hooks/useDestinations';
import { hostOf, isHttps } from '../../rules/links';
import type { IconName } from '../../types/icon';
import { ListRow } from '../common/ListRow';
import { RowsSection } from '../common/RowsSection';

interface Entry {
  icon: IconName;
  title: string;
  detail?: string;
  url?: string;
}

export function LinkSections({ place }: { place: Place }): ReactElement[] {
  const { openPage } = useDestinations();
  const sections: Record<string, Entry[]> = {
    'Lodging and concessions': place.lodging.map(({ name, kind, ...rest }) => ({
      icon: kind === 'lodging' ? 'bed-outline' : 'storefront-outline',
      title: name,
      ...rest,
    })),
    'Non-profit partners': place.partners.map(({ name, url }) => ({
      icon: 'hand-heart-outline',
      title: name,
      url,
    })),
    'Events and websites': place.links
      .filter(link => isHttps(link.url))
      .map(({ kind, ...rest }) => ({ icon: kind === 'event' ? 'calendar-star' : 'web', ...rest })),
    'Related articles': place.articles
      .filter(article => isHttps(article.url))
      .map(article => ({ icon: 'text-box-outline', ...article })),
  };

  return Object.entries(sections).map(([heading, entries]) => (
    <RowsSection key={heading} title={heading}>
      {entries.map(({ icon, title, detail, url }, index) =>
        isHttps(url) ? (
          <ListRow
            key={index}
            icon={icon}
            title={title}
            detail={detail || hostOf(url)}
            onPress={() => openPage({ url, title })}
          />
        ) : (
          <ListRow key={index} icon={icon} title={title} detail={detail} />
        ),
      )}
    </RowsSection>
  ));
}
