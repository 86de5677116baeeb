const NewsListScreen = () => null;

export default NewsListScreen;
