import { RATING } from "@copita/validators/review";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "@/components/Icon";
import { Tappable } from "@/components/Tappable";
import { adjustableProps } from "@/lib/adjustable";
import { TOUCH_TARGET } from "@/styles/layout";

const STARS = [1, 2, 3, 4, 5];

export function Stars({ rating }: { rating: number }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${Number(rating.toFixed(1))} of ${RATING.max} stars`}
      style={styles.stars}
    >
      {STARS.map((star) => (
        <Icon
          key={star}
          name={iconOf(star, rating)}
          size={20}
          colour="primary"
        />
      ))}
    </View>
  );
}

interface StarsInputProps {
  rating: number;
  onChange: (rating: number) => void;
}

/** A second tap halves a star, since half of one would be too small for a thumb. */
export function StarsInput({
  rating,
  onChange,
}: StarsInputProps): ReactElement {
  function choose(star: number): void {
    const isHalved = star === rating && star > RATING.min;
    onChange(isHalved ? star - RATING.step : star);
  }

  return (
    <View
      {...adjustableProps({
        label: "Rating",
        value: rating,
        ...RATING,
        onChange,
      })}
      style={styles.stars}
    >
      {STARS.map((star) => (
        <Tappable key={star} aria-hidden onPress={() => choose(star)}>
          <Icon
            name={iconOf(star, rating)}
            size={TOUCH_TARGET}
            colour="primary"
          />
        </Tappable>
      ))}
    </View>
  );
}

function iconOf(star: number, rating: number): IconName {
  const shown = Math.round(rating / RATING.step) * RATING.step;
  if (shown >= star) return "star";
  return shown === star - RATING.step ? "star-half-full" : "star-outline";
}

const styles = StyleSheet.create({ stars: { flexDirection: "row" } });
