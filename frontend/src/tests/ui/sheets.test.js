import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";

import ResultsSheet, { SHEET_PEEK } from "../../components/explore/ResultsSheet";
import GestureRoot from "../../components/motion/GestureRoot";
import { useMovingValue } from "../../components/motion/movingValue";
import ModalSheet from "../../components/ui/ModalSheet";
import Text from "../../components/ui/Text";

const ROOM = 600;

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function drag(testId, translationY, velocityY = 0) {
  await act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: 0 },
      { translationY },
      { state: State.END, translationY, velocityY },
    ]),
  );
  // Once for the release to be heard, and once for the glide that it starts.
  await settle();
  await settle();
}

function Results(props) {
  const height = useMovingValue(SHEET_PEEK);
  return (
    <ResultsSheet height={height} splitShare={0.5} {...props}>
      <Text>Fern Hollow</Text>
    </ResultsSheet>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the results sheet glides to the stop that a drag or a flick reaches", async () => {
  const onStopChange = jest.fn();
  await render(<Results stop="map" onStopChange={onStopChange} />, { wrapper: GestureRoot });
  const [room] = screen.root.children;
  const [sheet] = room.children;
  await fireEvent(room, "layout", { nativeEvent: { layout: { height: ROOM } } });

  await drag("results-handle", -200);
  expect(onStopChange).toHaveBeenLastCalledWith("split");
  // Its owner has not answered yet.
  expect(getAnimatedStyle(sheet).height).toBe(ROOM / 2);
  expect(screen.getByText("Fern Hollow")).toBeOnTheScreen();

  await screen.rerender(<Results stop="split" onStopChange={onStopChange} />);
  await drag("results-handle", -20, -1500);
  expect(getAnimatedStyle(sheet).height).toBe(ROOM);

  await screen.rerender(<Results stop="map" onStopChange={onStopChange} />);
  await settle();
  expect(getAnimatedStyle(sheet).height).toBe(SHEET_PEEK);
  expect(screen.queryByText("Fern Hollow")).toBeNull();
});

test.each([
  ["a short pull leaves", 40, 0, 0],
  ["a pull upwards leaves", -200, 0, 0],
  ["a long pull closes", 120, 0, 1],
  ["a flick closes", 40, 1200, 1],
])("%s a modal sheet", async (name, down, speed, closings) => {
  const onClose = jest.fn();
  await render(<ModalSheet visible title="Filters" onClose={onClose} />);
  await settle();
  await drag("sheet-handle", down, speed);
  expect(onClose).toHaveBeenCalledTimes(closings);
});
