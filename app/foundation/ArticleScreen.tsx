import type { ReactElement } from "react";
import { View } from "react-native";

import { Bullets } from "@/components/Bullets";
import { Header, SectionHeading } from "@/components/Header";
import { Picture } from "@/components/Picture";
import { Screen } from "@/components/Screen";
import { Scroll } from "@/components/Scroll";
import { Text } from "@/components/Text";
import { ARTICLES } from "@/constants/content/articles";
import { ARTICLE_PICTURES } from "@/constants/pictures";
import { CORNER, SPACE } from "@/constants/theme";
import { themedStyles } from "@/lib/hooks/useTheme";
import { type ArticleBlock, articleBlocks, readingTimeText } from "@/lib/rules/articles";
import { byId } from "@/lib/rules/byId";

import type { RouteProps } from "../navigation/routes";

function Block({ block }: { block: ArticleBlock }): ReactElement {
  const styles = useStyles();
  switch (block.kind) {
    case "heading":
      return <SectionHeading>{block.text}</SectionHeading>;
    case "list":
      return <Bullets items={block.items} variant="article" />;
    case "quote":
      return (
        <View style={styles.quote}>
          <Text variant="cue">{block.text}</Text>
        </View>
      );
    case "paragraph":
      return (
        <Text variant="article" colour="soft">
          {block.text}
        </Text>
      );
  }
}

export function ArticleScreen({ route }: RouteProps<"Article">): ReactElement {
  const styles = useStyles();
  const article = byId(ARTICLES, route.params.articleId);
  return (
    <Screen>
      <Header />
      <Scroll focusable style={styles.page}>
        <Picture of={ARTICLE_PICTURES[article.id]} style={styles.picture} />
        <View style={styles.titles}>
          <Text variant="overline" colour="quiet">
            {readingTimeText(article)}
          </Text>
          <Text role="heading" variant="title">
            {article.title}
          </Text>
        </View>
        {articleBlocks(article.body).map((block, index) => (
          <Block key={index} block={block} />
        ))}
        <View style={styles.sources}>
          <Text variant="overline" colour="quiet">
            Draws on
          </Text>
          <Text variant="small" colour="soft">
            {article.publishers.join(" · ")}
          </Text>
          <Text variant="small" colour="soft">
            This is general information, and no clinician has reviewed it. Your own care team comes
            first.
          </Text>
        </View>
      </Scroll>
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { gap: SPACE.lg },
  picture: { aspectRatio: 7 / 4, borderRadius: CORNER.card },
  titles: { gap: SPACE.xs },
  quote: {
    paddingLeft: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderLeftWidth: 3,
    borderColor: palette.wave,
  },
  sources: {
    gap: SPACE.sm,
    marginTop: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: CORNER.field,
    backgroundColor: palette.sunken,
  },
}));
