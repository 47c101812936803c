import useCampsite from "./useCampsite";

/** For a screen that works whether or not its campsite has loaded. Until then it has only its id. */
export default function useCampsiteOrId(id) {
  return useCampsite(id).data ?? { id };
}
