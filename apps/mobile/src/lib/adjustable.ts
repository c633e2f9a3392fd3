import type { ViewProps } from "react-native";

interface Adjustable {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

/** The props that let a screen reader's swipe raise and lower a value. */
export function adjustableProps({
  label,
  value,
  min,
  max,
  step,
  onChange,
}: Adjustable): ViewProps {
  return {
    accessible: true,
    accessibilityRole: "adjustable",
    "aria-label": label,
    // As text, because the native numeric value is a whole number.
    "aria-valuetext": `${value} of ${max}`,
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction: ({ nativeEvent }) => {
      const next =
        nativeEvent.actionName === "increment" ? value + step : value - step;
      onChange(Math.min(max, Math.max(min, next)));
    },
  };
}
