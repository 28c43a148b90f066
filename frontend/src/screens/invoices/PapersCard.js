import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DocumentThumbnail } from '../../components/documents';
import { Card, RichText, Row, Text, Touchable } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { createStyles, radius, spacing } from '../../theme';

const THUMBNAIL_WIDTH = 56;

function PaperTile({ document }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Touchable
      style={styles.tile}
      onPress={() => navigation.navigate(ROUTES.DocumentViewer, { documentId: document.id })}
    >
      <View style={styles.mat}>
        <DocumentThumbnail documentId={document.id} width={THUMBNAIL_WIDTH} />
      </View>
      <Text variant="captionStrong" align="center">
        {t(`documents.shortTypes.${document.type}`)}
      </Text>
    </Touchable>
  );
}

export function PapersCard({ invoice: { documents, loadRef } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const load = loadRef ? (
    <Text variant="secondary" align="right" style={styles.load}>
      <RichText i18nKey="invoices.loadReference" values={{ loadRef }} />
    </Text>
  ) : null;

  return (
    <Card title={t('invoices.detail.papers')} trailing={load}>
      {documents.length > 0 ? (
        <Row gap="sm" align="flex-start" wrap style={styles.tiles}>
          {documents.map((document) => (
            <PaperTile key={document.id} document={document} />
          ))}
        </Row>
      ) : (
        <Text variant="secondary">{t('invoices.detail.noPapers')}</Text>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  load: { flexShrink: 1 },
  tiles: { rowGap: spacing.md },
  tile: { flexBasis: '30%', flexGrow: 1, maxWidth: '50%', gap: spacing.xs },
  mat: {
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceVariant,
  },
}));
