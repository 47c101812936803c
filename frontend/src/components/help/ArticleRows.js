import { useNavigation } from "@react-navigation/native";

import Card from "../ui/Card";
import MenuRow from "../ui/MenuRow";

export default function ArticleRows({ articles }) {
  const navigation = useNavigation();
  return (
    <Card rows>
      {articles.map(({ id, icon, title, excerpt }) => (
        <MenuRow
          key={id}
          icon={icon}
          title={title}
          subtitle={excerpt}
          onPress={() => navigation.navigate("HelpArticle", { id })}
        />
      ))}
    </Card>
  );
}
