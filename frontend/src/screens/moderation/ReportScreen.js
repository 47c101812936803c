import { newReport } from "@campfern/common/schemas/moderation";

import ReportForm from "../../components/safety/ReportForm";
import NotFoundScreen from "../NotFoundScreen";

const reportTarget = newReport.pick({ targetType: true, targetId: true });

export default function ReportScreen({ route }) {
  const { data: target } = reportTarget.safeParse(route.params);
  if (!target) return <NotFoundScreen />;
  return <ReportForm key={target.targetId} target={target} />;
}
