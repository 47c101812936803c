import { useTranslation } from "react-i18next";

import ContactSection from "../../components/campsite/detail/ContactSection";
import FactSections from "../../components/campsite/detail/FactSections";
import Hero from "../../components/campsite/detail/Hero";
import Overview from "../../components/campsite/detail/Overview";
import ShareButton from "../../components/campsite/detail/ShareButton";
import SourceNote from "../../components/campsite/detail/SourceNote";
import CompareTray from "../../components/compare/CompareTray";
import SaveButton from "../../components/favourites/SaveButton";
import HeroPage from "../../components/layout/HeroPage";
import Page from "../../components/layout/Page";
import ModeratorSection, {
  HiddenCampsiteNotice,
} from "../../components/moderation/ModeratorSection";
import OfflineQueryState from "../../components/offline/OfflineQueryState";
import PhotosSection from "../../components/photos/PhotosSection";
import ContributeSection from "../../components/proposals/ContributeSection";
import UnsentEdits from "../../components/proposals/UnsentEdits";
import ReviewsSection from "../../components/reviews/ReviewsSection";
import BlankState from "../../components/ui/BlankState";
import useCampsite, { isUnlisted } from "../../hooks/useCampsite";
import useMapAction from "../../hooks/useMapAction";
import { useWithUnsentEdits } from "../../hooks/useUnsentEdits";
import { campsiteName } from "../../utils/campsiteName";

export default function CampsiteScreen({ route }) {
  const { t } = useTranslation();
  const toMap = useMapAction();
  const query = useCampsite(route.params.id);
  const site = useWithUnsentEdits(query.data);

  if (isUnlisted(query)) {
    return (
      <Page title={t("campsite.unnamed")}>
        <BlankState
          icon="signs-post"
          title={t("campsite.gone.title")}
          text={t("campsite.gone.text")}
          action={toMap}
        />
      </Page>
    );
  }

  if (!site) {
    return (
      <Page title={t("campsite.unnamed")}>
        <OfflineQueryState query={query} />
      </Page>
    );
  }

  return (
    <HeroPage
      key={site.id}
      title={campsiteName(t, site)}
      picture={<Hero site={site} />}
      actions={
        <>
          <ShareButton site={site} />
          <SaveButton site={site} />
        </>
      }
      floating={<CompareTray />}
    >
      <HiddenCampsiteNotice site={site} />
      <Overview site={site} />
      <UnsentEdits campsiteId={site.id} />
      <FactSections site={site} />
      <PhotosSection site={site} />
      <ReviewsSection site={site} />
      <ContactSection site={site} />
      <ContributeSection site={site} />
      <ModeratorSection site={site} />
      <SourceNote site={site} />
    </HeroPage>
  );
}
