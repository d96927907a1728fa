import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import { useOpenStudio } from "../../hooks/useOpenStudio";

export default function StudioButton() {
  const { t } = useTranslation();
  const openStudio = useOpenStudio();
  return (
    <Button
      small
      variant="outline"
      icon="open-outline"
      label={t("artist.openStudio")}
      onPress={openStudio}
    />
  );
}
