import { PAGE_STYLE } from './pageStyle';

/** Every value passes through Eta's escaping tag. A row stays on one sheet unless it is long enough to leave a gap. */
export const PAGE_TEMPLATE = `<!doctype html>
<% const length = (text) => (text.length > 600 ? 'long' : 'short') %>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title><%= it.legalCase.number %> · <%= it.legalCase.title %></title>
<style>${PAGE_STYLE}@page { @bottom-left { content: '<%= it.legalCase.number %> · Confidential'; } }</style>
</head>
<body>
<header>
  <p class="number">Case file <%= it.legalCase.number %></p>
  <h1 dir="auto"><%= it.legalCase.title %></h1>
  <p class="quiet">Exported from Docketwell by <bdi><%= it.takenBy %></bdi> on <%= it.formatInstant(it.takenAt) %>.
    Times are in <%= it.timeZone %>.</p>
</header>

<h2>Summary</h2>
<table>
  <% for (const [label, value] of it.summary) { %>
  <tr><th scope="row"><%= label %></th><td><bdi><%= value %></bdi></td></tr>
  <% } if (it.legalCase.description) { %>
  <tr class="<%= length(it.legalCase.description) %>">
    <th scope="row">Description</th><td><p class="written" dir="auto"><%= it.legalCase.description %></p></td>
  </tr>
  <% } %>
</table>

<h2>Key dates</h2>
<% if (!it.keyDates.length) { %><p class="quiet">No key dates.</p><% } %>
<table>
  <% for (const keyDate of it.keyDates) { %>
  <tr>
    <th scope="row"><b><%= it.formatDate(keyDate.date) %><% if (keyDate.time) { %>, <%= keyDate.time %><% } %></b></th>
    <td><bdi><%= it.keyDateTitle(keyDate.procedureKind, keyDate.label) %></bdi>
      <span class="quiet">· <%= keyDate.doneAt ? 'Done' : it.notDone %></span></td>
  </tr>
  <% } %>
</table>

<h2>Timeline</h2>
<% if (!it.procedures.length) { %><p class="quiet">No procedures.</p><% } %>
<table>
  <% for (const procedure of it.procedures) { %>
  <tr class="<%= length(procedure.description) %>">
    <th scope="row"><b><%= it.formatDate(procedure.date) %></b><br><bdi><%= procedure.authorName %></bdi></th>
    <td>
      <p class="heading"><b><%= it.kindLabels[procedure.kind] %></b>
        <% if (procedure.editedAt) { %><span class="quiet">· Edited <%= it.formatInstant(procedure.editedAt) %></span><% } %></p>
      <p class="written" dir="auto"><%= procedure.description %></p>
      <% if (procedure.nextActionDate) { %>
      <p><span class="quiet">Next action:</span> <%= it.formatDate(procedure.nextActionDate) %></p>
      <% } for (const document of procedure.documents) { %>
      <p><a dir="auto" href="<%= it.addresses.get(document.id) %>"><%= document.title %></a></p>
      <% } %>
    </td>
  </tr>
  <% } %>
</table>

<h2>Documents</h2>
<% if (!it.documents.length) { %><p class="quiet">No documents.</p><% } %>
<table>
  <% for (const document of it.documents) { %>
  <tr>
    <th scope="row"><b><%= it.formatInstant(document.uploadedAt) %></b><br><bdi><%= document.uploadedByName %></bdi></th>
    <td>
      <p><b dir="auto"><%= document.title %></b></p>
      <p><a dir="auto" href="<%= it.addresses.get(document.id) %>"><%= document.entryName %></a>
        <span class="quiet">· <%= it.countOf(document.sizeBytes, 'byte') %></span></p>
      <p class="quiet"><code>SHA-256 <%= document.sha256 %></code></p>
    </td>
  </tr>
  <% } %>
</table>

<h2>Messages</h2>
<% if (!it.messages.length) { %><p class="quiet">No messages.</p><% } %>
<table>
  <% for (const message of it.messages) { %>
  <tr class="<%= length(message.body) %>">
    <th scope="row"><b><%= it.formatInstant(message.sentAt) %></b><br><bdi><%= message.senderName %></bdi></th>
    <td>
      <p class="written" dir="auto"><%= message.body %></p>
      <% if (message.document) { %>
      <p><a dir="auto" href="<%= it.addresses.get(message.document.id) %>"><%= message.document.title %></a></p>
      <% } else if (!message.body) { %>
      <p class="quiet">Linked a document that has since been deleted.</p>
      <% } %>
    </td>
  </tr>
  <% } %>
</table>

<h2>History</h2>
<table>
  <% for (const entry of it.history) { const { title, lines } = it.describeAuditEntry(entry) %>
  <tr class="<%= length(lines.map(({ was = '', value }) => was + value).join('')) %>">
    <th scope="row"><b><%= it.formatInstant(entry.at) %></b><br><bdi><%= entry.userName %></bdi></th>
    <td>
      <p class="heading"><b><%= title %></b></p>
      <% for (const { label, was, value } of lines) { if (value.length > 100 || was?.length > 100) { %>
      <p class="quiet heading"><%= label %>:</p>
      <% if (was) { %><p class="written" dir="auto"><del><%= was %></del></p><% } %>
      <p class="written" dir="auto"><%= value %></p>
      <% } else { %>
      <p><span class="quiet"><%= label %>:</span>
        <% if (was) { %><del><bdi><%= was %></bdi></del> → <% } %><bdi><%= value %></bdi></p>
      <% } } %>
    </td>
  </tr>
  <% } %>
</table>
</body>
</html>
`;
