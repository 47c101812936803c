import { useEffect } from "react";
import { Platform } from "react-native";

function sortFromTop(container) {
  const cells = [...container.querySelectorAll("article")]
    .map((row) => row.parentElement)
    .sort((a, b) => a.offsetTop - b.offsetTop);
  // A cell that is moved loses the focus, so the others are moved around that one.
  const held = Math.max(
    0,
    cells.findIndex((cell) => cell.matches(":focus-within")),
  );
  cells[held]?.before(...cells.slice(0, held));
  cells[held]?.after(...cells.slice(held + 1));
}

/**
 * A recycling list leaves its rows in any order in the page, which is the order that Tab follows.
 * This sorts the articles inside `ref` just before each press.
 */
export default function useTabOrderFromTop(ref) {
  useEffect(() => {
    if (Platform.OS !== "web") return;
    const sort = ({ key }) => key === "Tab" && sortFromTop(ref.current);
    window.addEventListener("keydown", sort, true);
    return () => window.removeEventListener("keydown", sort, true);
  }, [ref]);
}
