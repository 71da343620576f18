package plaintext

import (
	"fmt"
	"html"
	"strings"

	"github.com/yuin/goldmark/ast"
	"github.com/yuin/goldmark/parser"
	"github.com/yuin/goldmark/text"
	"github.com/yuin/goldmark/util"
)

// markdownParser has no paragraph transformer: the default one reads a line such as
// "[name]: hi" as a link definition and drops it.
var markdownParser = parser.NewParser(
	parser.WithBlockParsers(parser.DefaultBlockParsers()...),
	parser.WithInlineParsers(parser.DefaultInlineParsers()...),
)

// StripMarkdown returns the normalized text of a CommonMark document. One blank line
// separates its blocks, and a list item starts with its number or a bullet.
// Its time is quadratic in the nesting depth, so the caller must bound the length of markdown.
func StripMarkdown(markdown string) string {
	source := []byte(Normalize(markdown))
	return Normalize(renderNode(markdownParser.Parse(text.NewReader(source)), source))
}

func renderNode(node ast.Node, source []byte) string {
	switch node := node.(type) {
	case *ast.Document, *ast.Blockquote:
		return strings.Join(renderChildren(node, source), "\n\n")
	case *ast.List:
		return renderList(node, source)
	case *ast.ListItem:
		return strings.Join(renderChildren(node, source), "\n")
	case *ast.CodeBlock, *ast.FencedCodeBlock, *ast.HTMLBlock:
		return strings.TrimSpace(string(node.Lines().Value(source)))
	case *ast.RawHTML:
		return string(node.Segments.Value(source))
	case *ast.AutoLink:
		return string(node.Label(source))
	case *ast.Text:
		return renderText(node, source)
	default:
		return strings.Join(renderChildren(node, source), "")
	}
}

func renderChildren(parent ast.Node, source []byte) []string {
	var parts []string
	for child := parent.FirstChild(); child != nil; child = child.NextSibling() {
		if part := renderNode(child, source); part != "" {
			parts = append(parts, part)
		}
	}
	return parts
}

func renderList(list *ast.List, source []byte) string {
	items := renderChildren(list, source)
	for index, item := range items {
		if list.IsOrdered() {
			items[index] = fmt.Sprintf("%d. %s", list.Start+index, item)
		} else {
			items[index] = "• " + item
		}
	}
	return strings.Join(items, "\n")
}

func renderText(node *ast.Text, source []byte) string {
	content := html.UnescapeString(string(util.UnescapePunctuations(node.Value(source))))
	if node.SoftLineBreak() || node.HardLineBreak() {
		return content + "\n"
	}
	return content
}
