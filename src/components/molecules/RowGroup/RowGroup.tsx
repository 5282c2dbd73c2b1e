import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from '@components/atoms/Divider';
import {Surface} from '@components/atoms/Surface';
import {SectionHeader} from '../SectionHeader';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function RowGroup({title, children}: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && <SectionHeader title={title} />}
      <Surface style={styles.surface}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {paddingVertical: 0},
});
