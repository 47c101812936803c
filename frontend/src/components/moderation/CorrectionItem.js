import { distanceM } from "@campfern/common/geo";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import useFormat from "../../hooks/useFormat";
import { campsiteName } from "../../utils/campsiteName";
import Pin from "../map/Pin";
import PinMap from "../map/PinMap";
import FactChanges from "../proposals/FactChanges";
import Button from "../ui/Button";
import Text from "../ui/Text";
import CampsiteLink from "./CampsiteLink";
import CardHeading from "./CardHeading";
import DisputeLine from "./DisputeLine";
import FromAuthor from "./FromAuthor";
import Inset from "./Inset";
import UserNote from "./UserNote";

export default function CorrectionItem({ item }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { campsite, changes } = item;

  return (
    <>
      <CardHeading icon="pen" title={campsiteName(t, campsite)} subtitle={campsite.nearTown}>
        <CampsiteLink site={campsite} />
      </CardHeading>
      <MovedPin changes={changes} />
      {changes.length > 0 && <FactChanges changes={changes} />}
      {item.campers ? (
        <Inset>
          <DisputeLine item={item} detail={format.ago(item.createdAt)} />
        </Inset>
      ) : (
        <FromAuthor item={item}>
          <UserNote of={item} />
        </FromAuthor>
      )}
      {changes.length === 0 &&
        (item.field ? (
          <Text color="textSoft">{t("moderation.alreadyRight")}</Text>
        ) : (
          <Button
            compact
            variant="secondary"
            icon="pen"
            label={t("owner.edit")}
            onPress={() => navigation.navigate("OwnerEdit", { campsiteId: campsite.id })}
          />
        ))}
    </>
  );
}

function MovedPin({ changes }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [lat, lon] = ["lat", "lon"].map((name) => changes.find(({ field }) => field === name));
  if (!lat) return null;
  const [from, to] = ["from", "to"].map((side) => ({ lat: lat[side], lon: lon[side] }));
  const moved = t("suggest.pin.moved", { distance: format.distance(distanceM(from, to)) });
  return (
    <PinMap positions={[from, to]}>
      <Pin color="pinUnknown" icons={["xmark"]} label={t("campsite.unnamed")} {...from} />
      <Pin chosen icons={["check"]} label={moved} {...to} />
    </PinMap>
  );
}
