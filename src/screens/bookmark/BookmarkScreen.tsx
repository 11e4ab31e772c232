import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getDisplayHost } from '../../../common/url';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { DetailScreen, DetailScrollView } from '../../components/DetailScreen';
import { EditableText } from '../../components/EditableText';
import { IconButton } from '../../components/IconButton';
import { ItemHeader } from '../../components/ItemHeader';
import { ItemMenu } from '../../components/ItemMenu';
import { PageSummary } from '../../components/PageSummary';
import { SectionHeading } from '../../components/SectionHeading';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import type { ItemScreenProps } from '../../navigation/routes';
import { formatDayAndTime } from '../../utils/dates';
import { EditBookmarkSheet } from './EditBookmarkSheet';

export function BookmarkScreen({ item, passage }: ItemScreenProps<'bookmark'>): ReactElement {
  const { openUrl, shareText, copyText } = useDeviceActions();
  const [isEditing, setIsEditing] = useState(false);
  const highlights = passage?.highlights ?? [];

  return (
    <DetailScreen
      actions={
        <>
          <IconButton icon="share-outline" label="Share" onPress={() => shareText(item.url)} />
          <ItemMenu
            item={item}
            options={[
              { label: 'Edit', icon: 'create-outline', onPress: () => setIsEditing(true) },
              { label: 'Copy link', icon: 'copy-outline', onPress: () => copyText(item.url) },
            ]}
          />
        </>
      }
      footer={
        <Button
          label="Open page"
          icon="open-outline"
          onPress={() => openUrl(item.url)}
          style={styles.openButton}
        />
      }
    >
      <DetailScrollView>
        <ItemHeader item={item}>
          <Chip label={formatDayAndTime(item.createdAt)} />
        </ItemHeader>
        <Card role="link" onPress={() => openUrl(item.url)}>
          <PageSummary
            page={{ url: item.url, title: getDisplayHost(item.url) }}
            highlights={highlights}
          />
        </Card>
        <SectionHeading>Description</SectionHeading>
        <EditableText
          text={item.description ?? ''}
          highlights={highlights}
          placeholder="Add why this page matters"
          editHint="Edits the bookmark"
          onEdit={() => setIsEditing(true)}
        />
      </DetailScrollView>
      {isEditing && <EditBookmarkSheet bookmark={item} onClose={() => setIsEditing(false)} />}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ openButton: { flex: 1 } });
