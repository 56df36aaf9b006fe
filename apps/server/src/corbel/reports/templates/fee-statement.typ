#import "letterhead.typ": *
#import "fees.typ": render-fees

#show: apply-template

#render-letterhead()
#render-title()
#render-fees(data.fees)
