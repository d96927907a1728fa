import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View, useWindowDimensions } from "react-native";
import { knowsPiece } from "../../../core/pieces/catalogue.js";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Notice from "../../components/Notice";
import QueryView from "../../components/QueryView";
import { useCatalogue } from "../../hooks/useArtworks";
import { useScrollProps } from "../../hooks/useScrollProps";
import { useWorkAccess } from "../../hooks/useWorkAccess";
import { sizes, space } from "../../theme";
import { errorMessage } from "../../utils/errorMessage";
import styles from "./Catalogue.styles";
import FeaturedPiece from "./FeaturedPiece";
import WorkCard from "./WorkCard";
import { CARD_INSET } from "./WorkCard.styles";

const COMFORTABLE_CARD_WIDTH = 240;

function CatalogueSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.skeleton}>
      <View style={[styles.blank, styles.blankFeature]} />
      <View style={styles.blankPair}>
        <View style={[styles.blank, styles.blankCard]} />
        <View style={[styles.blank, styles.blankCard]} />
      </View>
    </View>
  );
}

export default function Catalogue({ type, search, onShowEverything }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const catalogue = useCatalogue({ type, q: search });
  const pieces = useCatalogue({ type: "realtime" });
  const { onPhone } = useWorkAccess();
  const scrollProps = useScrollProps({
    gutter: space.gutter - CARD_INSET,
    onRefresh: () => Promise.all([catalogue.refetch(), pieces.refetch()]),
  });
  const [featureHeight, setFeatureHeight] = useState(Infinity);
  const [pastFeature, setPastFeature] = useState(false);
  const list = useRef(null);
  useScrollToTop(list);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [type, search]);

  const featuring = !search && type !== "video";
  const canAnimate = (piece) => onPhone(piece) && knowsPiece(piece.mediaKey);
  const featured = featuring ? (pieces.data?.find(canAnimate) ?? pieces.data?.[0]) : undefined;
  // The grid waits for the piece above it, so that nothing jumps under a finger.
  const settled = catalogue.data && !(featuring && pieces.isLoading);
  const works = settled ? catalogue.data.filter(({ id }) => id !== featured?.id) : [];

  function loadNextPage() {
    // A list under another screen can measure zero height, and would then fetch every page.
    if (!catalogue.hasNextPage || !navigation.isFocused()) return;
    catalogue.fetchNextPage({ cancelRefetch: !catalogue.isFetchingNextPage });
  }

  function whenEmpty() {
    if (!settled) return <CatalogueSkeleton />;
    if (featured) return null;
    const filtered = Boolean(search || type);
    return (
      <EmptyState
        icon="search-outline"
        title={t("discover.noMatch")}
        message={filtered ? t("discover.noMatchMessage") : t("discover.nothingYet")}
        action={filtered && { label: t("discover.showAll"), onPress: onShowEverything }}
      />
    );
  }

  return (
    <FlashList
      ref={list}
      data={works}
      keyExtractor={({ id }) => id}
      numColumns={Math.max(
        2,
        Math.floor(Math.min(width, sizes.wideColumn) / COMFORTABLE_CARD_WIDTH),
      )}
      renderItem={({ item }) => <WorkCard artwork={item} />}
      ListHeaderComponent={
        settled && featured ? (
          <FeaturedPiece
            artwork={featured}
            paused={pastFeature}
            onLayout={({ nativeEvent }) => setFeatureHeight(nativeEvent.layout.height)}
          />
        ) : null
      }
      ListEmptyComponent={
        <QueryView query={catalogue} skeleton={<CatalogueSkeleton />}>
          {whenEmpty}
        </QueryView>
      }
      ListFooterComponent={
        catalogue.isFetchNextPageError ? (
          <Notice
            tone="secondary"
            message={errorMessage(catalogue.error, t)}
            action={
              <Button
                small
                variant="text"
                label={t("common.retry")}
                onPress={() => catalogue.fetchNextPage()}
              />
            }
          />
        ) : null
      }
      onScroll={({ nativeEvent }) => setPastFeature(nativeEvent.contentOffset.y > featureHeight)}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      {...scrollProps}
    />
  );
}
