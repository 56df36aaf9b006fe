#import "letterhead.typ": *
#import "approvals.typ": render-approvals

#show: apply-template

#render-letterhead()
#render-title()
#render-approvals(data.approvals)
