import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { PlainRouteName } from '@/config/routes';
import { spacing } from '@/theme/metrics';

const SINGLE_COLUMN_FONT_SCALE = 1.3;

export interface Tile {
  screen: PlainRouteName;
  icon: IconName;
  title: string;
  description: string;
}

/** Two columns of cards that each open a screen. */
export function TileGrid({ tiles }: { tiles: Tile[] }): ReactNode {
  const navigation = useNavigation();
  const width = useWindowDimensions().fontScale >= SINGLE_COLUMN_FONT_SCALE ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {tiles.map(({ screen, icon, title, description }) => (
        <Touchable
          key={screen}
          style={[styles.cell, { width }]}
          onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
        >
          <Card style={styles.card}>
            <IconTile icon={icon} />
            <View>
              <Text variant="strong">{title}</Text>
              <Text variant="caption" color="secondaryText">
                {description}
              </Text>
            </View>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
  card: { flexGrow: 1, alignItems: 'flex-start', padding: 14, gap: spacing.sm },
});
