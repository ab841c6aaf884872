import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { formatCount } from '../../../domain/text';

const RATING_LABELS = ['Not useful', 'Needs work', 'Okay', 'Useful', 'Very useful'];

type Props = Readonly<{
  question: string;
  value: number | undefined;
  error?: string;
  onChange: (rating: number) => void;
}>;

export function RatingInput({ question, value = 0, error, onChange }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <AppText variant="header" isCentered>
        {question}
      </AppText>
      <View role="radiogroup" aria-label={question} style={styles.stars}>
        {RATING_LABELS.map((label, index) => {
          const rating = index + 1;
          const isFilled = rating <= value;
          return (
            <Touchable
              key={rating}
              role="radio"
              aria-checked={rating === value}
              aria-label={`${formatCount(rating, 'star')}, ${label}`}
              onPress={() => onChange(rating)}
              style={styles.star}
            >
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                size={44}
                color={isFilled ? 'accent' : 'border'}
              />
            </Touchable>
          );
        })}
      </View>
      <AppText
        role={error ? 'alert' : undefined}
        variant="label"
        color={error ? 'danger' : 'textMuted'}
        isCentered
      >
        {error ?? RATING_LABELS[value - 1] ?? 'Tap a star'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 24 },
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: { flex: 1, maxWidth: 56, height: 56, alignItems: 'center', justifyContent: 'center' },
});
